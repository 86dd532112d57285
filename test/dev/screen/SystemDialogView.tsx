import type { SystemDialog } from '../systemDialogs';

export function SystemDialogView({ dialog }: { dialog: SystemDialog }) {
  return (
    <dialog
      className="system-dialog"
      aria-label={dialog.title}
      ref={(element) => element?.showModal()}
      onCancel={dialog.buttons.at(-1)?.onPress}
    >
      <h2>{dialog.title}</h2>
      <p>{dialog.message}</p>
      {dialog.buttons.map(({ label, onPress }) => (
        <button key={label} className="dev-button" onClick={onPress}>
          {label}
        </button>
      ))}
    </dialog>
  );
}
