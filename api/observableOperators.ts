import type { Observable } from './observables';

/** Emits the results of `observables` as one array, once each has emitted and after every change. */
export function combineLists<Item>(observables: Observable<Item[]>[]): Observable<Item[]> {
  return ({ onData, onError }) => {
    const lists: (Item[] | undefined)[] = observables.map(() => undefined);

    function emitIfComplete(): void {
      if (lists.every((list) => list !== undefined)) onData(lists.flat());
    }

    // An empty `observables` is complete at once.
    emitIfComplete();
    const stopFunctions = observables.map((observable, index) =>
      observable({
        onData: (list) => {
          lists[index] = list;
          emitIfComplete();
        },
        onError,
      }),
    );
    return () => stopFunctions.forEach((stopListener) => stopListener());
  };
}

/** Emits the data of the observable that `createInner` returns for the latest data of `source`. */
export function switchMap<SourceData, Data>(
  source: Observable<SourceData>,
  createInner: (sourceData: SourceData) => Observable<Data>,
): Observable<Data> {
  return (observer) => {
    let stopInner: (() => void) | undefined;
    const stopSource = source({
      onData: (sourceData) => {
        // Started before its predecessor stops, an unchanged Firestore query is not read again.
        const stopPrevious = stopInner;
        stopInner = createInner(sourceData)(observer);
        stopPrevious?.();
      },
      onError: observer.onError,
    });
    return () => {
      stopSource();
      stopInner?.();
    };
  };
}

export function mapData<SourceData, Data>(
  source: Observable<SourceData>,
  convertData: (sourceData: SourceData) => Data,
): Observable<Data> {
  return ({ onData, onError }) =>
    source({ onData: (sourceData) => onData(convertData(sourceData)), onError });
}
