import { Button } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import type { ReactNode } from 'react';
import { IoCloudUploadOutline } from 'react-icons/io5';
import { EmptyState } from '../../../components/EmptyState';
import { formatCount } from '../../../lib/counts';
import { showWarningToast } from '../../../lib/toasts';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../importService';

/** Accepts any type, so that another kind of spreadsheet gets advice on how to save it. */
export function FileDropzone({ onChoose }: { onChoose: (file: File) => void }): ReactNode {
  return (
    <Dropzone
      p={0}
      multiple={false}
      // The button's click bubbles to the dropzone, which therefore needs no tab stop.
      activateOnKeyboard={false}
      enablePointerEvents
      inputProps={{ 'aria-label': 'Staff list file' }}
      onDrop={([file]) => file && onChoose(file)}
      onReject={() => showWarningToast('Import one file at a time.')}
    >
      <EmptyState
        icon={IoCloudUploadOutline}
        title="Drop your staff list here"
        description={`An Excel or CSV file of up to ${formatCount(MAX_ROW_COUNT, 'row')} and ${MAX_FILE_MEGABYTES}\u00A0MB. You review each row before issuing.`}
      >
        <Button>Choose a file</Button>
      </EmptyState>
    </Dropzone>
  );
}
