import { Button, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoDownloadOutline, IoPrintOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import type { Company } from '../../../api/types';
import { CopyField } from '../../../components/CopyField';
import { downloadFile } from '../../../lib/downloads';
import { showErrorToast } from '../../../lib/toasts';
import { createQrPng, createQrSvgUrl } from './checkLink';
import classes from './CustomerMaterials.module.css';
import { Leaflet } from './Leaflet';

export function CustomerMaterials({
  company,
  link,
}: {
  company: Company;
  link: string;
}): ReactNode {
  const qrDownload = useMutation({
    mutationFn: createQrPng,
    onSuccess: (image) => downloadFile(`${company.verified_domain}-qr-code.png`, image),
    onError: showErrorToast,
  });

  return (
    <>
      <div>
        <CopyField label="Check link" value={link} />
        <Text size="xs" c="dimmed" mt={6}>
          Your own page. It turns green only for your people.
        </Text>
      </div>
      <CopyField
        label="Wording for a letter"
        value={`Everyone who visits you for ${company.name} has a Sentby card on their phone. Before you let them in, go to ${link} and scan their card or type its ID.`}
      />
      <div className={classes.tiles}>
        <div className={classes.tile}>
          <div className={classes.thumbnail}>
            <img src={createQrSvgUrl(link)} alt="QR code of the check link" />
          </div>
          <Text fw={600}>QR code</Text>
          <Text size="xs" c="dimmed">
            A PNG image for bills and letters
          </Text>
          <Button
            variant="default"
            mt="sm"
            leftSection={<IoDownloadOutline />}
            loading={qrDownload.isPending}
            onClick={() => qrDownload.mutate(link)}
          >
            Download QR code
          </Button>
        </div>
        <div className={classes.tile}>
          <div className={classes.thumbnail} aria-hidden>
            <Leaflet company={company} link={link} />
          </div>
          <Text fw={600}>Leaflet</Text>
          <Text size="xs" c="dimmed">
            An A5 page to keep by the door
          </Text>
          <Button
            component={Link}
            to="/company/leaflet"
            variant="default"
            mt="sm"
            leftSection={<IoPrintOutline />}
          >
            Open leaflet
          </Button>
        </div>
      </div>
    </>
  );
}
