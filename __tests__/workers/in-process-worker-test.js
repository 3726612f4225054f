import {
  deliverMessage,
  transferMessage,
} from '../../test/fakes/in-process-worker';

describe('the transport of the tests', () => {
  it('copies buffers', () => {
    const message = {bytes: Uint8Array.of(1)};

    transferMessage(message).bytes[0] = 2;

    expect(message.bytes[0]).toBe(1);
  });

  it('delivers the first contents of an object that is sent again', () => {
    const bytes = Uint8Array.of(1);
    transferMessage({bytes});

    bytes[0] = 2;

    expect(transferMessage({bytes}).bytes[0]).toBe(1);
  });

  it('caches only the objects without buffers for a worker', () => {
    const message = {bytes: Uint8Array.of(1), size: {width: 1}};
    deliverMessage(message);

    message.bytes[0] = 2;
    message.size.width = 2;

    expect(deliverMessage(message)).toEqual({
      bytes: Uint8Array.of(2),
      size: {width: 1},
    });
  });
});
