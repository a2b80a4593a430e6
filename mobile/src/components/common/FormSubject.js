import { createContext, useContext, useLayoutEffect, useMemo, useState } from 'react';

const SubjectContext = createContext({ gone: false, countHolds: () => {} });

/** While `needed`, the `FormSubject` around stays as it last was. True once its subject is gone. */
export const useHeldSubject = (needed) => {
  const { gone, countHolds } = useContext(SubjectContext);
  useLayoutEffect(() => {
    if (!needed) return undefined;
    countHolds((count) => count + 1);
    return () => countHolds((count) => count - 1);
  }, [needed, countHolds]);
  return gone;
};

/**
 * Draws `children(subject)`, or without a subject `otherwise`. A subject that is taken away stays
 * for as long as a form inside holds unsaved input.
 */
const FormSubject = ({ subject, otherwise = null, children }) => {
  const [holds, countHolds] = useState(0);
  const [last, setLast] = useState(subject);
  const shown = subject || (holds > 0 ? last : null);
  if (shown !== last) setLast(shown);

  const gone = useHeldSubject(holds > 0) || !subject;
  const context = useMemo(() => ({ gone, countHolds }), [gone]);
  return shown ? <SubjectContext value={context}>{children(shown)}</SubjectContext> : otherwise;
};

export default FormSubject;
