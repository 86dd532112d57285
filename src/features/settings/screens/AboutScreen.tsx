import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';

export function AboutScreen() {
  return (
    <Screen title="About">
      <Row
        icon="cellphone-lock"
        iconTone="accent"
        title="Your data stays on this phone"
        subtitle="It is encrypted. There is no sign-in, server, advertising or tracking."
      />
      <Row
        icon="message-lock-outline"
        iconTone="accent"
        title="Messages are never stored"
        subtitle="Only the details of a bank alert are kept. Personal texts and one-time codes are ignored."
      />
      <Row
        icon="scale-balance"
        iconTone="accent"
        title="Your bank has the last word"
        subtitle="Rewards and computed dues are estimates. Check your statement before you pay."
      />
      <Section title="Credits">
        <Row
          title="Card data"
          subtitle="Adapted from CreditParakh, under CC BY 4.0 (creativecommons.org/licenses/by/4.0)."
        />
        <Row
          title="Inter typeface"
          subtitle="By the Inter Project Authors, under the SIL Open Font License 1.1."
        />
        <Row
          title="Material Design Icons"
          subtitle="By Pictogrammers, under the Apache License 2.0."
        />
      </Section>
    </Screen>
  );
}
