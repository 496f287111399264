import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';

import { createFormatter, type Formatter, type FormatterOptions } from './createFormatter';

const FormatterContext = createContext<Formatter | null>(null);

/** `locale` must keep its identity between renders: a new one rebuilds the formatter. */
export function FormatterProvider({
  locale,
  distanceUnit,
  temperatureUnit,
  children,
}: FormatterOptions & { children: ReactNode }): ReactElement {
  const formatter = useMemo(
    () => createFormatter({ locale, distanceUnit, temperatureUnit }),
    [locale, distanceUnit, temperatureUnit],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) throw new Error('useFormatter requires a FormatterProvider ancestor');
  return formatter;
}
