import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { InspectorNameField } from '@/components/settings/inspector-name-field';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { ChipGroup } from '@/components/ui/chip-group';
import { Column, layout } from '@/components/ui/layout';
import { Message } from '@/components/ui/message';
import { MAX_PHOTOS_PER_REPORT } from '@/constants/limits';
import { saveExportOptions } from '@/lib/data/export-options';
import type { ExportFormData, ExportProgress } from '@/lib/data/exports';
import { useUpdateSettings } from '@/lib/data/settings';
import { isDiskFullError } from '@/lib/db/errors';
import { createInspectorNameSchema } from '@/lib/forms/settings-forms';
import { useExclusiveAction } from '@/lib/hooks/use-exclusive-action';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import { EXPORT_FORMATS, type ExportOptions } from '@/lib/report/report';
import { StorageFullError } from '@/lib/services/storage-full-error';

import { ExportProgressBar } from './export-progress-bar';

const FORMAT_OPTIONS = EXPORT_FORMATS.map((value) => ({ value, label: value.toUpperCase() }));

interface ExportFormProps extends ExportFormData {
  progress: ExportProgress | null;
  onExport: (options: ExportOptions) => Promise<void>;
}

export function ExportForm({
  initialOptions,
  photoCount,
  hasInspectorName,
  progress,
  onExport,
}: ExportFormProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { mutateAsync: updateSettings } = useUpdateSettings();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createInspectorNameSchema(localizer)),
    defaultValues: { inspectorName: '' },
  });
  const [options, setOptions] = useState(initialOptions);
  const offersPhotos = options.format === 'pdf' && photoCount > 0;
  const offersInspectorName = options.format === 'pdf' && !hasInspectorName;
  const includesPhotos = offersPhotos && options.includesPhotos;
  const hasTooManyPhotos = includesPhotos && photoCount > MAX_PHOTOS_PER_REPORT;

  function changeOptions(changes: Partial<ExportOptions>) {
    const newOptions = { ...options, ...changes };
    setOptions(newOptions);
    saveExportOptions(newOptions);
  }

  const exportFile = () =>
    onExport({ ...options, includesPhotos: includesPhotos && !hasTooManyPhotos });
  const saveNameAndExport = handleSubmit(async (settings) => {
    if (settings.inspectorName) await updateSettings(settings);
    await exportFile();
  });
  const submission = useExclusiveAction(offersInspectorName ? saveNameAndExport : exportFile);

  return (
    <>
      <Column gap="md" style={submission.isRunning && layout.ignoresTouches}>
        <ChipGroup
          label={t('exporting.format')}
          options={FORMAT_OPTIONS}
          value={options.format}
          onChange={(format) => changeOptions({ format })}
        />
        <AppText variant="secondary">{t(`exporting.formatDescriptions.${options.format}`)}</AppText>
        <View>
          <Checkbox
            label={t('exporting.includePhotos', { total: photoCount })}
            isChecked={includesPhotos}
            disabled={!offersPhotos}
            onChange={(isChecked) => changeOptions({ includesPhotos: isChecked })}
          />
          <Checkbox
            label={t('exporting.includeCoordinates')}
            isChecked={options.includesCoordinates}
            onChange={(isChecked) => changeOptions({ includesCoordinates: isChecked })}
          />
        </View>
        {offersInspectorName && <InspectorNameField control={control} />}
      </Column>
      {hasTooManyPhotos && (
        <Message
          severity="error"
          text={t('exporting.tooManyPhotos', { max: MAX_PHOTOS_PER_REPORT, total: photoCount })}
        />
      )}
      {Boolean(submission.error) && <ExportErrorMessage error={submission.error} />}
      {progress && <ExportProgressBar {...progress} />}
      <Button
        icon="share"
        label={
          hasTooManyPhotos
            ? t('exporting.withoutPhotos')
            : t('exporting.action', { formatName: options.format.toUpperCase() })
        }
        isBusy={submission.isRunning}
        onPress={() => submission.run()}
      />
    </>
  );
}

function ExportErrorMessage({ error }: { error: unknown }) {
  const { t } = useLocalizer();
  const isDiskFull = error instanceof StorageFullError || isDiskFullError(error);
  return (
    <Message severity="error" text={t(isDiskFull ? 'exporting.diskFull' : 'exporting.failed')} />
  );
}
