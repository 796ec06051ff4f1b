import { Anchor, Box, Group, Stack, Text } from '@mantine/core';
import { upperFirst, useDidUpdate } from '@mantine/hooks';
import { useRef, type MouseEvent, type ReactNode } from 'react';
import { IoFlagOutline, IoImageOutline } from 'react-icons/io5';
import { Link, useLocation, useParams } from 'react-router';
import type { Authorization } from '../../../api/types';
import { PersonAvatar } from '../../../components/PersonAvatar';
import { formatDate, formatDateTime } from '../../../lib/dates';
import { AttentionLabel } from '../AttentionLabel';
import { formatTimeLeft } from '../expiry/expiry';
import { ExpiryBadge } from '../expiry/ExpiryBadge';
import { ReviewPhotosButton } from '../photos/ReviewPhotosButton';
import { SelectionCheckbox } from '../selection/SelectionCheckbox';
import type { Selection } from '../selection/useSelection';
import { StatusPill } from '../StatusPill';
import classes from './AuthorizationTable.module.css';
import { EmailStatus } from './EmailStatus';

interface AuthorizationRowProps {
  authorization: Authorization;
  selection: Selection;
}

function ExpiryText({ authorization }: { authorization: Authorization }): ReactNode {
  const { expires_at, expires_soon } = authorization;
  if (!expires_at) return 'No end date';
  if (!expires_soon) return formatDate(expires_at);
  return (
    <Text c="warning" title={formatDateTime(expires_at)}>
      {upperFirst(formatTimeLeft(expires_at))}
    </Text>
  );
}

export function AuthorizationRow({ authorization, selection }: AuthorizationRowProps): ReactNode {
  const { id, rep_name, rep_email, role } = authorization;
  const { search } = useLocation();
  const isOpen = useParams().id === id;
  const linkRef = useRef<HTMLAnchorElement>(null);

  // Closing the detail panel removes the focused element, so the focus returns to its row.
  useDidUpdate(() => {
    if (!isOpen && document.activeElement === document.body) linkRef.current?.focus();
  }, [isOpen]);

  function openDetail({ target }: MouseEvent): void {
    const isOnControl = target instanceof Element && target.closest('a, button, label');
    if (!isOnControl && !getSelection()?.toString()) linkRef.current?.click();
  }

  return (
    <tr className={classes.row} onClick={openDetail}>
      <td className={classes.selectionColumn}>
        <SelectionCheckbox
          label={`Select ${rep_name}, ${role}`}
          authorizations={[authorization]}
          selection={selection}
        />
      </td>
      <td>
        <Group gap="sm" wrap="nowrap">
          <PersonAvatar
            name={rep_name}
            photoUrl={authorization.rep_photo_url}
            className={classes.avatar}
          />
          <Box miw={0}>
            <Anchor
              ref={linkRef}
              component={Link}
              to={{ pathname: `/authorizations/${id}`, search }}
              preventScrollReset
              aria-current={isOpen || undefined}
              truncate
              className={classes.name}
            >
              {rep_name}
            </Anchor>
            <Text size="xs" truncate className={classes.inlineRole}>
              {role}
            </Text>
            <Text size="xs" c="dimmed" truncate>
              {rep_email}
            </Text>
          </Box>
        </Group>
      </td>
      <td className={classes.roleColumn}>
        <Text lineClamp={2}>{role}</Text>
        <Text size="xs" c="dimmed" className={classes.inlineId}>
          {authorization.public_id}
        </Text>
      </td>
      <td className={classes.statusColumn}>
        <Stack gap={2} align="flex-start">
          <StatusPill status={authorization.effective_status} />
          <EmailStatus authorization={authorization} />
          {authorization.is_reported && (
            <AttentionLabel tone="danger" icon={IoFlagOutline}>
              Reported
            </AttentionLabel>
          )}
          {authorization.pending_photo_url && (
            <ReviewPhotosButton
              first={authorization}
              variant="transparent"
              size="xs"
              className={classes.reviewButton}
            >
              <IoImageOutline size={13} />
              Photo to review
            </ReviewPhotosButton>
          )}
          <div className={classes.inlineExpiry}>
            <ExpiryBadge authorization={authorization} />
          </div>
        </Stack>
      </td>
      <td className={classes.idColumn}>
        <Text fw={500}>{authorization.public_id}</Text>
      </td>
      <td className={classes.issuedColumn}>{formatDate(authorization.issued_at)}</td>
      <td className={classes.expiresColumn}>
        <ExpiryText authorization={authorization} />
      </td>
    </tr>
  );
}
