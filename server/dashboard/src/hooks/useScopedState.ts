import { useState } from 'react';

/** State that resets whenever `scope` changes. An update made for an earlier scope is ignored. */
export function useScopedState<Value>(
  scope: string,
  initialValue: Value,
): [Value, (value: Value) => void] {
  const [state, setState] = useState({ scope, value: initialValue });
  if (state.scope !== scope) setState({ scope, value: initialValue });

  return [
    state.scope === scope ? state.value : initialValue,
    (value) => setState((current) => (current.scope === scope ? { scope, value } : current)),
  ];
}
