import { Block, Divider } from './layout';
import { LabeledSwitch, type LabeledSwitchProps } from './LabeledSwitch';

/** A switch in a list of rows. Forms use SwitchField. */
export function SwitchRow(props: LabeledSwitchProps) {
  return (
    <>
      <Block>
        <LabeledSwitch {...props} />
      </Block>
      <Divider />
    </>
  );
}
