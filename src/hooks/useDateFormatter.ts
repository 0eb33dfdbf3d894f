import { getDateFormatter, type DateFormatter } from 'src/domain/dateFormatter';

import { useStoreState } from './useAppStore';

export function useDateFormatter(): DateFormatter {
  return useStoreState(state => getDateFormatter(state.locale, state.timeZone));
}
