import type {ErrorEvent} from '@sentry/react-native';
import {scrubErrorEvent} from './scrubErrorEvent';

const CUSTOMER_NAME = 'Lin Textiles';

function buildEvent(fields: Partial<ErrorEvent> = {}): ErrorEvent {
  return {type: undefined, exception: {values: [{type: 'Error'}]}, ...fields};
}

describe('scrubErrorEvent', () => {
  it.each<[string, Partial<ErrorEvent>]>([
    ['the exception message', {exception: {values: [{value: CUSTOMER_NAME}]}}],
    [
      'frame variables',
      {
        exception: {
          values: [{stacktrace: {frames: [{vars: {name: CUSTOMER_NAME}}]}}],
        },
      },
    ],
    ['the event message', {message: CUSTOMER_NAME}],
    ['breadcrumbs', {breadcrumbs: [{message: CUSTOMER_NAME}]}],
    ['the request', {request: {data: CUSTOMER_NAME}}],
    ['the user', {user: {username: CUSTOMER_NAME}}],
    ['extra data', {extra: {name: CUSTOMER_NAME}}],
    ['tags', {tags: {name: CUSTOMER_NAME}}],
    ['the device name', {contexts: {device: {name: CUSTOMER_NAME}}}],
  ])('removes customer content from %s', (_description, fields) => {
    const scrubbed = scrubErrorEvent(buildEvent(fields), new Error());

    expect(scrubbed).not.toBeNull();
    expect(JSON.stringify(scrubbed)).not.toContain(CUSTOMER_NAME);
  });

  it('keeps the exception type and stack frames', () => {
    const exception = {
      type: 'RangeError',
      stacktrace: {frames: [{function: 'postOrder', lineno: 1, colno: 420}]},
    };
    const event = buildEvent({exception: {values: [exception]}});

    const scrubbed = scrubErrorEvent(event, new RangeError());

    expect(scrubbed?.exception?.values).toMatchObject([exception]);
  });

  it('replaces the message with the error code', () => {
    const error = Object.assign(new Error(), {code: 'SQLITE_FULL'});

    const scrubbed = scrubErrorEvent(buildEvent(), error);

    expect(scrubbed?.exception?.values).toMatchObject([{value: 'SQLITE_FULL'}]);
  });

  it('redacts an error code that is not an identifier', () => {
    const error = Object.assign(new Error(), {code: CUSTOMER_NAME});

    const scrubbed = scrubErrorEvent(buildEvent(), error);

    expect(scrubbed?.exception?.values).toMatchObject([{value: '[redacted]'}]);
  });

  it('drops an event without an exception', () => {
    const event: ErrorEvent = {type: undefined, message: CUSTOMER_NAME};

    expect(scrubErrorEvent(event, undefined)).toBeNull();
  });
});
