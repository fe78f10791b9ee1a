import { combineLists, switchMap } from './observableOperators';

function createSource() {
  const stopListener = jest.fn();
  const observable = jest.fn().mockReturnValue(stopListener);
  return {
    observable,
    stopListener,
    emitData: (data) => observable.mock.lastCall[0].onData(data),
    emitError: (error) => observable.mock.lastCall[0].onError(error),
  };
}

function startListener(observable) {
  const observer = { onData: jest.fn(), onError: jest.fn() };
  return { ...observer, stopListener: observable(observer) };
}

describe('combineLists', () => {
  it('emits an empty list for no observables', () => {
    expect(startListener(combineLists([])).onData).toHaveBeenCalledWith([]);
  });

  it('emits only once every list has arrived', () => {
    const [first, second] = [createSource(), createSource()];
    const { onData } = startListener(combineLists([first.observable, second.observable]));

    second.emitData(['b']);
    first.emitData(['a']);

    expect(onData.mock.calls).toEqual([[['a', 'b']]]);
  });
});

describe('switchMap', () => {
  function startSwitchedListener() {
    const [source, inner] = [createSource(), createSource()];
    const listener = startListener(switchMap(source.observable, () => inner.observable));
    source.emitData(1);
    return { source, inner, listener };
  }

  it('stops the previous inner listener when the source emits', () => {
    const { source, inner } = startSwitchedListener();

    source.emitData(2);

    expect(inner.stopListener).toHaveBeenCalledTimes(1);
  });

  it('forwards an error of the inner listener', () => {
    const { inner, listener } = startSwitchedListener();

    inner.emitError('permission-denied');

    expect(listener.onError).toHaveBeenCalledWith('permission-denied');
  });

  it('stops both listeners', () => {
    const { source, inner, listener } = startSwitchedListener();

    listener.stopListener();

    expect(source.stopListener).toHaveBeenCalled();
    expect(inner.stopListener).toHaveBeenCalled();
  });
});
