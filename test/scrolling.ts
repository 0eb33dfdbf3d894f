import { fireEventAsync } from '@testing-library/react-native';

import { advanceTime } from './userActions';

/** The size that test/setup.ts reports for every FlashList item. */
export const LIST_ITEM_SIZE = { width: 750, height: 90 };

/** Emits the native scroll event, then lets FlashList render the items at that offset. */
export async function scrollList(list, offset) {
  // FlashList ignores scroll events until its own scroll to an index has finished.
  await advanceTime(500);
  await fireEventAsync.scroll(list, { nativeEvent: { contentOffset: { x: 0, y: 0, ...offset } } });
  await advanceTime(500);
}
