export type Stop = () => void;

/** Starts a listener once `ready` resolves, unless it was stopped before then. */
export function listenWhen<Ready>(ready: Promise<Ready>, listen: (value: Ready) => Stop): Stop {
  let stop: Stop | undefined;
  void ready.then(value => (stop ??= listen(value)));
  return () => (stop ??= () => {})();
}
