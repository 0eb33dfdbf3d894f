import { createDateFormatter, type DateFormatter } from 'src/domain/dateFormatter';

import { useStoreState } from './useAppStore';

// Shared between components, so that a list row constructs no Intl.DateTimeFormat of its own.
const formattersByKey = new Map<string, DateFormatter>();

export function useDateFormatter(): DateFormatter {
  return useStoreState(({ locale, timeZone }) => {
    const key = `${locale} ${timeZone}`;
    const formatter = formattersByKey.get(key) ?? createDateFormatter(locale, timeZone);
    formattersByKey.set(key, formatter);
    return formatter;
  });
}
