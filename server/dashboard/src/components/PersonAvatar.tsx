import { Avatar, type MantineRadius } from '@mantine/core';
import type { ReactNode } from 'react';
import { getInitials } from '../../../shared/initials';

interface PersonAvatarProps {
  name: string;
  photoUrl?: string | null;
  /** Omit where the name is rendered beside a small, decorative avatar. */
  alt?: string;
  size?: number;
  radius?: MantineRadius;
  className?: string;
}

export function PersonAvatar({
  name,
  photoUrl,
  alt,
  size = 38,
  ...props
}: PersonAvatarProps): ReactNode {
  return (
    <Avatar
      src={photoUrl}
      alt={alt ?? ''}
      aria-hidden={!(alt && photoUrl)}
      size={size}
      {...props}
      color="primary"
    >
      {getInitials(name)}
    </Avatar>
  );
}
