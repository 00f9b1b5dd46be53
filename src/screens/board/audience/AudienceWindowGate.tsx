import { useEffect, useState, type PropsWithChildren } from 'react';
import { useDevice } from '../../../components/DeviceContext';
import { Screen } from '../../../components/Screen';
import { PaletteContext } from '../../../components/theme';
import { EMPTY_AUDIENCE_FRAME } from '../../../constants/board';
import { DARK_PALETTE } from '../../../constants/palette';
import { NeutralCover } from '../cover/NeutralCover';
import { ExhibitPane } from '../stage/ExhibitPane';
import { PaneLayout } from '../stage/PaneLayout';

/** The whole content of the projector's window. It opens no case, and renders only the frames it is sent. */
function AudienceWindow() {
  const { presentation } = useDevice();
  const [frame, setFrame] = useState(EMPTY_AUDIENCE_FRAME);

  useEffect(() => presentation.audience?.subscribeToFrames(setFrame), [presentation]);
  useEffect(() => presentation.keepScreenAwake(), [presentation]);
  useEffect(() => presentation.preloadPdfRenderer(), [presentation]);

  return (
    <PaletteContext value={DARK_PALETTE}>
      <Screen>
        <PaneLayout isBlank={frame.isBlank}>
          {frame.panes.length === 0 && <NeutralCover />}
          {frame.panes.map((content, index) => (
            <ExhibitPane key={index} content={content} />
          ))}
        </PaneLayout>
      </Screen>
    </PaletteContext>
  );
}

/** Renders `children`, which are the app, in every window but the audience window. */
export function AudienceWindowGate({ children }: PropsWithChildren) {
  return useDevice().presentation.audience?.isAudienceWindow ? <AudienceWindow /> : children;
}
