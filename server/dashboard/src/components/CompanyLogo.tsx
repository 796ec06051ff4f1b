import { Avatar } from '@mantine/core';
import type { ReactNode } from 'react';
import { getInitials } from '../../../shared/initials';
import classes from './CompanyLogo.module.css';

interface CompanyLogoProps {
  name: string;
  logoUrl: string | null;
  size?: number;
}

export function CompanyLogo({ name, logoUrl, size = 40 }: CompanyLogoProps): ReactNode {
  return (
    <Avatar
      src={logoUrl}
      alt={`${name} logo`}
      aria-hidden={!logoUrl}
      size={size}
      radius="md"
      color="primary"
      classNames={{ image: classes.image }}
    >
      {getInitials(name)}
    </Avatar>
  );
}
