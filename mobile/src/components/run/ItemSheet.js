import { useWhen } from '../../utils/useWhen';
import FormSubject from '../common/FormSubject';
import NotApplicableSheet from './NotApplicableSheet';
import NoteSheet from './NoteSheet';

const SHEETS = { na: NotApplicableSheet, note: NoteSheet };

// Otherwise the sheet would open again by itself if its item came back.
const Closed = ({ onClose }) => {
  useWhen(true, onClose);
  return null;
};

/** A form about one item. If the item is taken away, it stays for as long as it holds typed text. */
const ItemSheet = ({
  kind,
  run: { turnover, items },
  itemId,
  editable = true,
  onSaved,
  onClose,
}) => {
  const Form = SHEETS[kind];
  const saved = () => {
    onClose();
    onSaved?.();
  };
  return (
    <FormSubject
      subject={editable && items.find(({ id }) => id === itemId)}
      otherwise={<Closed onClose={onClose} />}
    >
      {(item) => <Form {...{ turnover, item, onClose }} onSaved={saved} />}
    </FormSubject>
  );
};

export default ItemSheet;
