import {
  DiscardGuard,
  ScreenBody,
  Stack,
  SubmitFooter,
} from '../../../components';

/** The scrolling inputs of a `useApiForm` form, over its pinned submit button. */
export function FormBody({ form, submitLabel, children }) {
  return (
    <>
      <ScreenBody>
        <Stack gap="xl">{children}</Stack>
      </ScreenBody>
      <SubmitFooter form={form} label={submitLabel} />
      <DiscardGuard form={form} />
    </>
  );
}
