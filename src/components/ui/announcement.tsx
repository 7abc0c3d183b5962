import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

type AnnouncementProps = {
  message: string;
  /** Announces later values of `message` only, as a live region does. */
  skipInitial?: boolean;
};

/** Has the screen reader speak `message`. iOS has no live regions, and Text ignores `aria-live`. */
export function Announcement({ message, skipInitial }: AnnouncementProps) {
  const lastMessage = useRef(skipInitial ? message : null);
  useEffect(() => {
    if (message !== lastMessage.current) AccessibilityInfo.announceForAccessibility(message);
    lastMessage.current = message;
  }, [message]);
  return null;
}
