import { Text, ThemeIcon } from '@mantine/core';
import type { ReactNode } from 'react';
import {
  IoBan,
  IoCalendarOutline,
  IoCheckmark,
  IoClose,
  IoCreateOutline,
  IoEyeOffOutline,
  IoFlagOutline,
  IoImageOutline,
  IoPaperPlaneOutline,
  IoPersonOutline,
  IoScanOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import type { HistoryItem } from '../../../api/types';
import { describeActor, describeEvent, describeEventTime } from './historyMessages';

const EVENT_ICONS: Record<HistoryItem['kind'], ReactNode> = {
  issued: <IoPaperPlaneOutline />,
  claimed: <IoPersonOutline />,
  accepted: <IoCheckmark />,
  rejected: <IoClose />,
  revoked: <IoBan />,
  expiry_changed: <IoCalendarOutline />,
  name_changed: <IoCreateOutline />,
  role_changed: <IoCreateOutline />,
  photo_added: <IoImageOutline />,
  photo_changed: <IoImageOutline />,
  photo_approved: <IoCheckmark />,
  photo_declined: <IoEyeOffOutline />,
  photo_removed: <IoTrashOutline />,
  viewed_by_verifier: <IoScanOutline />,
  reported: <IoFlagOutline />,
};

export function HistoryEntry({ event }: { event: HistoryItem }): ReactNode {
  const tone = event.kind === 'reported' || event.is_after_end ? 'danger' : undefined;
  return (
    <li>
      <ThemeIcon size={32} color={tone}>
        {EVENT_ICONS[event.kind]}
      </ThemeIcon>
      <div>
        <Text fw={500} c={tone}>
          {describeEvent(event)}{' '}
          <Text span display="inline-block" size="xs" c="dimmed">
            {describeActor(event)}
          </Text>
        </Text>
        <Text size="xs" c="dimmed">
          {describeEventTime(event)}
        </Text>
      </div>
    </li>
  );
}
