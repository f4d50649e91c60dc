import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField } from './FormTextField';

/** A sentence or two. The text wraps, and the return key closes the keyboard instead of adding a line. */
export function NoteField<Values extends FieldValues>(props: ComponentProps<typeof FormTextField<Values>>) {
  return <FormTextField multiline returnKeyType="done" submitBehavior="blurAndSubmit" {...props} />;
}
