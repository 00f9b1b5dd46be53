import { useState } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/inputs/TextField';
import { ModalPanel } from '../../components/ModalPanel';
import { REFERENCE_INPUT_PROPS } from '../../constants/board';
import { formatBatesRange } from '../../rules/exhibits/bates';
import { getPageCount, parsePageReference } from '../../rules/presenting/pages';
import type { Exhibit } from '../../types/exhibit';
import { getUserMessage } from '../../utils/errors';
import { formatCount, joinFacts } from '../../utils/text';

interface GoToPageSheetProps {
  exhibit: Exhibit;
  isOpen: boolean;
  onClose: () => void;
  onSelectPage: (pageNumber: number) => void;
}

export function GoToPageSheet({ exhibit, isOpen, onClose, onSelectPage }: GoToPageSheetProps) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function changeText(nextText: string) {
    setText(nextText);
    setError(undefined);
  }

  function submitText() {
    try {
      onSelectPage(parsePageReference(exhibit, text));
      onClose();
    } catch (parseError) {
      setError(getUserMessage(parseError, 'Couldn’t find that page.'));
    }
  }

  return (
    <ModalPanel
      title="Go to page"
      isOpen={isOpen}
      onClose={onClose}
      onHidden={() => changeText('')}
      footer={<Button label="Go" onPress={submitText} />}
    >
      <TextField
        label="Page or Bates number"
        hint={joinFacts([formatCount(getPageCount(exhibit), 'page'), formatBatesRange(exhibit)])}
        error={error}
        value={text}
        onChange={changeText}
        onSubmitEditing={submitText}
        {...REFERENCE_INPUT_PROPS}
      />
    </ModalPanel>
  );
}
