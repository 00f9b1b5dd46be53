import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { defineStyles } from '../../../components/theme';
import { CONFIDENTIALITY_LABELS } from '../../../constants/labels';
import {
  MAX_FORM_WIDTH,
  MAX_HEADER_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACE,
} from '../../../constants/scales';
import { isConfidential } from '../../../rules/confidentiality';
import type { PaneContent } from '../../../types/board';
import { DocumentStage } from '../../viewer/page/DocumentStage';
import type { PageHandlers } from '../../viewer/page/PageGestures';

const MIN_TITLE_WIDTH = 100;

/** The audience window passes `content` alone. */
interface ExhibitPaneProps {
  content: PaneContent;
  handlers?: PageHandlers;
  onRevealChange?: (isRevealed: boolean) => void;
}

function PaneBody({ content: { label, body }, handlers, onRevealChange }: ExhibitPaneProps) {
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const maxLineCount = width > height ? 1 : 3;

  if (!body?.file) {
    return (
      <ScrollView contentContainerStyle={styles.textOnly}>
        <AppText role="heading" variant="display" color="accent">
          {label}
        </AppText>
        {body && (
          <AppText variant="hero" style={styles.centeredText}>
            {body.title}
          </AppText>
        )}
        {!!body?.description && (
          <AppText variant="large" color="secondary" style={styles.centeredText}>
            {body.description}
          </AppText>
        )}
        {!body && onRevealChange && (
          <Button
            label="Reveal"
            icon="eye-outline"
            variant="amber"
            size="large"
            onPress={() => onRevealChange(true)}
          />
        )}
      </ScrollView>
    );
  }

  const { title, description, file, ...pageState } = body;
  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="title" color="accent" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {label}
        </AppText>
        <AppText
          variant="cardTitle"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          numberOfLines={maxLineCount}
          style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
        >
          {title}
        </AppText>
        {file.pageCount > 1 && (
          <AppText variant="label" color="secondary" isFigure maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            p. {pageState.pageNumber} of {file.pageCount}
          </AppText>
        )}
      </View>
      <DocumentStage {...pageState} file={file} label={label} handlers={handlers} />
      {description !== '' && (
        <AppText
          variant="detail"
          color="secondary"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          numberOfLines={maxLineCount}
          style={styles.description}
        >
          {description}
        </AppText>
      )}
    </>
  );
}

/** One exhibit as the courtroom sees it. */
export function ExhibitPane(props: ExhibitPaneProps) {
  const styles = useStyles();
  const { content, onRevealChange } = props;
  return (
    <View style={styles.pane}>
      {isConfidential(content) && (
        <View style={styles.banner}>
          <Icon name="lock-closed" color="onBand" />
          <AppText variant="button" color="onBand" style={styles.bannerText}>
            {CONFIDENTIALITY_LABELS[content.confidentiality]}
          </AppText>
          {content.body && onRevealChange && (
            <Button
              label="Hide"
              icon="eye-off-outline"
              variant="onBand"
              size="small"
              onPress={() => onRevealChange(false)}
              style={styles.hideButton}
            />
          )}
        </View>
      )}
      <PaneBody {...props} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  pane: { flex: 1, gap: SPACE.xs, padding: SPACE.xs },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: palette.tones.confidential.fill,
  },
  bannerText: { flexShrink: 1 },
  hideButton: { marginLeft: 'auto' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  description: { paddingHorizontal: SPACE.sm, textAlign: 'center' },
  textOnly: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.lg, padding: SPACE.lg },
  centeredText: { maxWidth: MAX_FORM_WIDTH, textAlign: 'center' },
}));
