import type { ReactNode } from 'react';
import { Button, Notice, Split, TextField } from '@/components';
import type { Form } from '@/src/hooks/useForm';
import { pickFile } from '@/src/platform/files';
import type { CardValues } from './cardValues';

/** A phone's text box crawls with more than this. */
const EDITABLE_CHARACTERS = 12_000;

/** `problem` is what is wrong with the text as it stands. */
export function ChartFields({ form, problem }: { form: Form<CardValues>; problem: string | undefined }): ReactNode {
  const { value, onChange, error = value ? problem : undefined } = form.field('chart');

  async function pick(): Promise<void> {
    try {
      const file = await pickFile();
      if (file) onChange(new TextDecoder().decode(file.bytes));
    } catch (failure) {
      form.setErrors({ chart: (failure as Error).message });
    }
  }

  return (
    <>
      {value.length > EDITABLE_CHARACTERS ? (
        <>
          <Notice text="This chart is too long to edit here. To change it, clear it and paste again, or pick a file." />
          <Notice danger text={error} />
        </>
      ) : (
        <TextField
          kind="multiline"
          numberOfLines={4}
          label="Paste the chart"
          help="Copy it from a spreadsheet, with fat down the side and SNF across the top."
          autoCapitalize="none"
          value={value}
          onChange={onChange}
          error={error}
        />
      )}
      <Split minWidth={140}>
        <Button variant="outline" label="Pick a CSV file" onPress={pick} />
        {value !== '' && <Button variant="outline" label="Clear" onPress={() => onChange('')} />}
      </Split>
    </>
  );
}
