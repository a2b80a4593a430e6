import { facts, layered, moved, panel, stack, text } from './boxes.js';
import { BODY, COLORS, muted, TEXT, tinted, TONES } from './style.js';

const KIND_WIDTH = 190;

/** The top of a report: what it is, who issues it, and which home it is about. */
export const letterhead = (kind, { home, issuer, todaysAddress, t }) => {
  const by = `${t('issuer.by')} ${t('issuer.name', issuer)}`;
  const issued = text(by, muted(TEXT.note), BODY.width - KIND_WIDTH, 1);
  const address =
    home.address ?? (todaysAddress && t('statement.address', { address: todaysAddress }));
  return stack([
    layered(
      text(kind, tinted(TEXT.item, COLORS.accent), KIND_WIDTH),
      moved(issued, KIND_WIDTH, 1.2),
    ),
    text(home.propertyName, TEXT.title),
    address && text(address, TEXT.body),
  ]);
};

/** What the sender typed, set apart from the record. Null if that is nothing. */
export const statementPanel = ({ statement, t, timeOf, nameOf }) => {
  const { reservation, checkIn, cost, byHost, memberId } = statement;
  const rows = Object.entries({ reservation, checkIn: checkIn && timeOf(checkIn), cost })
    .filter(([, value]) => value)
    .map(([name, value]) => [t(`statement.${name}`), value, TEXT.item]);
  if (rows.length === 0) return null;
  const title = byHost ? t('statement.host') : t('statement.member', { name: nameOf(memberId) });
  return panel(TONES.plain, BODY.width, 8, (width) =>
    stack([text(title, muted(TEXT.label), width), facts(rows, TEXT.body, width, 1)], 3),
  );
};
