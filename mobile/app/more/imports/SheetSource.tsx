import { t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Button, Choice, Notice, Split, TextField } from '@/components';
import type { SheetInput } from '@/src/hooks/useSheetInput';

/** A phone's text box crawls with more than this. */
const EDITABLE_CHARACTERS = 12_000;

interface SheetSourceProps {
  input: SheetInput;
  label: string;
  help: string;
  /** What is wrong with the cells, once they have been read. */
  error?: string;
}

/** Takes cells by paste or from a file, and asks which of a workbook's sheets is meant. */
export function SheetSource({ input, label, help, error: cellFault }: SheetSourceProps): ReactNode {
  const { text, file, sheets } = input;
  const error = input.problem ?? cellFault;
  return (
    <>
      {file || text.length > EDITABLE_CHARACTERS ? (
        <>
          <Notice icon="file-table-outline" text={file ?? t('The pasted cells are too many to edit here.')} />
          <Notice danger text={error} />
        </>
      ) : (
        <TextField
          kind="multiline"
          numberOfLines={4}
          label={label}
          help={help}
          autoCapitalize="none"
          value={text}
          onChange={input.paste}
          error={error}
        />
      )}
      <Split minWidth={140}>
        <Button variant="outline" label={t('Pick a file')} onPress={input.pick} />
        {!!(file || text) && <Button variant="outline" label={t('Clear')} onPress={() => input.paste('')} />}
      </Split>
      {sheets.length > 1 && (
        <Choice
          variant="chips"
          label={t('Sheet')}
          help={t('This workbook has {{sheets}} sheets. Choose the one to read.', { sheets: sheets.length })}
          options={sheets.map(({ name }, value) => ({ value, label: t('Sheet “{{name}}”', { name }) }))}
          value={input.sheet && sheets.indexOf(input.sheet)}
          onChange={input.choose}
        />
      )}
    </>
  );
}
