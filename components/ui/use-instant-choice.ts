import { startTransition, useOptimistic } from 'react';

/** Lets a control show a choice at once, while what follows from the choice is drawn in the background. */
export function useInstantChoice<Value>(value: Value, onChange: (value: Value) => void) {
  const [shown, show] = useOptimistic(value);
  const choose = (chosen: Value) =>
    startTransition(() => {
      show(chosen);
      onChange(chosen);
    });
  return [shown, choose] as const;
}
