// The pure calculations that other programs can import without the app.
export {classifySalesValues} from './abc';
export {calculateLineAmount} from './numbers';
export {calculateQuintileScores} from './rfm';
