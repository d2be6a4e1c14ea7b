import type {ProcessingDetails} from '../../../services/processing/orderDetails.service';

export interface OrderSheetProps {
  details: ProcessingDetails;
  onClose(): void;
}
