import { formatBytes } from '@care-binder/core/files';
import { joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TextField } from '@/forms/TextField';

import { Thumbnail } from '../Thumbnail';
import type { BatchFile } from './useBatch';

export function titleFieldOf({ id }: BatchFile): string {
  return `title_${id}`;
}

interface BatchFileFieldProps {
  file: BatchFile;
  label: string;
  onRemove: () => void;
}

export function BatchFileField({ file, label, onRemove }: BatchFileFieldProps): ReactElement {
  return (
    <Stack gap="sm">
      <Inline gap="md">
        <Thumbnail id={file.id} mimeType={file.mimeType} />
        <Stack grow>
          <Text variant="detail">{joinParts(file.name, formatBytes(file.sizeBytes))}</Text>
        </Stack>
        <IconButton icon="x" label={t('documents.add.remove', { title: file.name || file.title })} onPress={onRemove} />
      </Inline>
      <TextField name={titleFieldOf(file)} label={label} selectTextOnFocus autoCorrect={false} autoComplete="off" />
    </Stack>
  );
}
