import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader say `text` whenever it changes to a non-null value. */
export const useAnnouncement = (text: string | null) => {
  useEffect(() => {
    if (text !== null) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
};
