import ConfirmSheet from './ConfirmSheet';

/** The question that `prompt`, from useDiscardPrompt, asks before edits are lost. */
export default function DiscardSheet({ prompt, ...textProps }) {
  return (
    <ConfirmSheet
      visible={prompt.isPrompting}
      title="Discard your changes?"
      message="They have not been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      destructive
      onConfirm={prompt.confirmLeave}
      onClose={prompt.cancelLeave}
      {...textProps}
    />
  );
}
