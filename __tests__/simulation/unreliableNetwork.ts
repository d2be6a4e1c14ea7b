import {AppError} from '../../src/domain/errors';

const FAULTS = [
  'dropRequest',
  'dropResponse',
  'repeat',
  'delayRequest',
  'delayResponse',
];

/** Drops, repeats and delays the sync requests of all phones. */
export class UnreliableNetwork {
  faultRatio = 0;
  /** Runs between a delayed response's creation and its arrival. */
  onResponseDelayed = async () => {};
  delayedRequests = [];

  constructor(random) {
    this.random = random;
  }

  wrapServer = server => ({
    ...server,
    pushMutations: request =>
      this.transmit(() => server.pushMutations(request)),
    pullRecords: since => this.transmit(() => server.pullRecords(since)),
  });

  /** Delivers, newest first, the requests that their phones have given up on. */
  async deliverDelayedRequests() {
    while (this.delayedRequests.length > 0) {
      await this.delayedRequests.pop()();
    }
  }

  async transmit(sendRequest) {
    const fault =
      this.random.nextFraction() < this.faultRatio &&
      this.random.pickItem(FAULTS);
    if (fault === 'delayRequest') {
      this.delayedRequests.push(sendRequest);
    } else if (fault === 'dropResponse') {
      await sendRequest();
    } else if (fault === 'repeat') {
      return (await Promise.all([sendRequest(), sendRequest()]))[1];
    } else if (fault !== 'dropRequest') {
      const response = await sendRequest();
      if (fault === 'delayResponse') {
        await this.onResponseDelayed();
      }
      return response;
    }
    throw new AppError('needsNetwork');
  }
}
