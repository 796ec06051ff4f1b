import { Anchor, Group, Stack, Text } from '@mantine/core';
import { Dropzone, type FileRejection } from '@mantine/dropzone';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { Company } from '../../api/types';
import { CompanyLogo } from '../../components/CompanyLogo';
import { ERROR_MESSAGES, getErrorMessage } from '../../lib/errorMessages';
import { showSuccessToast } from '../../lib/toasts';
import { removeLogo, uploadLogo } from './companyService';

const MAX_LOGO_BYTES = 1024 * 1024;

function getRejectionMessage(rejections: FileRejection[]): string | undefined {
  if (rejections.length > 1) return 'Choose one image.';
  const isTooLarge = rejections[0]?.errors[0]?.code === 'file-too-large';
  return ERROR_MESSAGES[isTooLarge ? 'payload_too_large' : 'unsupported_image'];
}

export function LogoField({ company }: { company: Company }): ReactNode {
  const [errorMessage, setErrorMessage] = useState<string>();
  const { mutate: changeLogo, isPending } = useMutation({
    mutationFn: (file: File | null) => (file ? uploadLogo(file) : removeLogo()),
    onMutate: () => setErrorMessage(undefined),
    onSuccess: (_result, file) => showSuccessToast(file ? 'Logo saved' : 'Logo removed'),
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });

  return (
    <Stack gap={6}>
      <Group justify="space-between">
        <Text fw={600}>Logo</Text>
        {company.logo_url && (
          <Anchor component="button" disabled={isPending} onClick={() => changeLogo(null)}>
            Remove logo
          </Anchor>
        )}
      </Group>
      <Dropzone
        accept={['image/png', 'image/jpeg']}
        maxSize={MAX_LOGO_BYTES}
        multiple={false}
        loading={isPending}
        inputProps={{ 'aria-label': 'Logo file' }}
        onDrop={([file]) => file && changeLogo(file)}
        onReject={(rejections) => setErrorMessage(getRejectionMessage(rejections))}
      >
        <Group wrap="nowrap">
          <CompanyLogo name={company.name} logoUrl={company.logo_url} size={60} />
          <div>
            <Text fw={600} c="primary">
              {company.logo_url ? 'Replace logo' : 'Add a logo'}
            </Text>
            <Text size="xs" c="dimmed" mt={2}>
              Drop an image here or choose one. PNG or JPEG, up to 1 MB.
            </Text>
          </div>
        </Group>
      </Dropzone>
      {errorMessage && (
        <Text role="alert" size="xs" c="danger">
          {errorMessage}
        </Text>
      )}
    </Stack>
  );
}
