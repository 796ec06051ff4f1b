import { Button, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { getInitials } from '../../../../../shared/initials';
import classes from './Photos.module.css';

interface PhotoTileProps {
  name: string;
  photoUrl: string | null;
  onLoad?: () => void;
}

function PhotoTile({ name, photoUrl, onLoad }: PhotoTileProps): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string>();

  if (!photoUrl) {
    return (
      <div className={classes.tile}>
        <Text fz={40} lh={1} fw={600} aria-hidden>
          {getInitials(name)}
        </Text>
        <Text size="xs">No photo</Text>
      </div>
    );
  }
  if (photoUrl === failedUrl) {
    return (
      <div className={classes.tile}>
        <Text size="xs">The photo didn’t load.</Text>
        <Button size="xs" variant="outline" onClick={() => setFailedUrl(undefined)}>
          Try again
        </Button>
      </div>
    );
  }
  return (
    <img
      key={photoUrl}
      src={photoUrl}
      alt={`Photo of ${name}`}
      className={classes.tile}
      onLoad={onLoad}
      onError={() => setFailedUrl(photoUrl)}
    />
  );
}

export function PhotoFigure({
  caption,
  ...props
}: PhotoTileProps & { caption: string }): ReactNode {
  return (
    <figure className={classes.figure}>
      <PhotoTile {...props} />
      <figcaption>{caption}</figcaption>
    </figure>
  );
}
