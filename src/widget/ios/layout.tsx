/* istanbul ignore file: coverage counters do not exist in the widget runtime. */
import { Capsule, Circle, HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  rotationEffect,
  shapes,
  strokeBorder,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetPalette, WidgetPalettes } from '../palette';
import type { MessageSnapshot, ProgressSnapshot, WidgetSnapshot } from '../snapshot';

export interface IosWidgetProps {
  snapshot: WidgetSnapshot;
  palettes: WidgetPalettes;
  monochromePalette: WidgetPalette;
  url: string;
}

type FontOptions = Parameters<typeof font>[0];

interface StyledTextProps extends Pick<FontOptions, 'textStyle' | 'weight' | 'design'> {
  text: string;
  color?: string;
  kerning?: number;
  lineLimit?: number;
}

/**
 * Babel replaces this function with its source text, which the widget extension evaluates in a
 * separate runtime. Only the @expo/ui imports exist there, so every helper is nested and every
 * other value arrives in props. docs/widgets.md lists the syntax that the runtime rejects.
 */
export function renderIosWidget(
  props: IosWidgetProps | Record<string, never>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';

  // WidgetKit passes empty props for its placeholder and before the first timeline is stored.
  if (!props.snapshot) {
    return (
      <ZStack modifiers={[containerBackground('clear', 'widget')]}>
        <Text modifiers={[font({ textStyle: 'headline' })]}>Set your dates</Text>
      </ZStack>
    );
  }

  const isLockScreen = environment.widgetFamily === 'accessoryRectangular';
  const themePalette = props.palettes[environment.colorScheme ?? 'light'];
  const palette =
    environment.widgetRenderingMode === 'fullColor' ? themePalette : props.monochromePalette;

  function StyledText(options: StyledTextProps): ReactElement {
    return (
      <Text
        modifiers={[
          font({
            textStyle: options.textStyle,
            weight: options.weight ?? 'regular',
            design: options.design ?? 'default',
          }),
          foregroundStyle(options.color ?? palette.text),
          kerning(options.kerning ?? 0),
          lineLimit(options.lineLimit ?? 1),
          minimumScaleFactor(0.6),
        ]}>
        {options.text}
      </Text>
    );
  }

  function Trimester({ text }: { text: string }): ReactElement {
    return (
      <StyledText
        text={text.toUpperCase()}
        textStyle="caption2"
        weight="semibold"
        color={palette.primary}
        kerning={0.8}
      />
    );
  }

  // The runtime cannot measure a view, so a gradient with a hard edge fills the fraction.
  function ProgressBar({ percent, height }: { percent: number; height: number }): ReactElement {
    const fill = foregroundStyle({
      type: 'linearGradient',
      colors: [palette.primary, palette.border],
      startPoint: { x: percent / 100, y: 0.5 },
      endPoint: { x: percent / 100 + 0.001, y: 0.5 },
    });
    return <Capsule modifiers={[fill, frame({ height })]} />;
  }

  function ProgressRing({ percent }: { percent: number }): ReactElement {
    const diameter = 104;
    const lineWidth = 10;
    const circumference = Math.PI * (diameter - lineWidth);
    const dash = [(circumference * percent) / 100, circumference];
    return (
      <Circle
        modifiers={[
          foregroundStyle('clear'),
          frame({ width: diameter, height: diameter }),
          strokeBorder({ shape: 'circle', content: palette.border, style: { lineWidth } }),
          strokeBorder({
            shape: 'circle',
            content: palette.primary,
            style: { lineWidth, lineCap: 'round', dash },
          }),
          rotationEffect(-90),
        ]}
      />
    );
  }

  function renderSmallLayout(snapshot: ProgressSnapshot): ReactElement {
    return (
      <VStack alignment="leading" spacing={0}>
        <Trimester text={snapshot.shortTrimesterText} />
        <Spacer minLength={4} />
        <StyledText text={snapshot.ageText} textStyle="title" weight="bold" design="serif" />
        <StyledText
          text={snapshot.countdownText}
          textStyle="footnote"
          weight="medium"
          color={palette.secondaryText}
          lineLimit={2}
        />
        <Spacer minLength={6} />
        <ProgressBar percent={snapshot.percent} height={8} />
      </VStack>
    );
  }

  function renderMediumLayout(snapshot: ProgressSnapshot): ReactElement {
    return (
      <HStack spacing={0} modifiers={[padding({ horizontal: 4 })]}>
        <VStack alignment="leading" spacing={2}>
          <Trimester text={snapshot.trimesterText} />
          <StyledText text={snapshot.ageText} textStyle="largeTitle" weight="bold" design="serif" />
          <StyledText
            text={snapshot.countdownText}
            textStyle="footnote"
            weight="semibold"
            lineLimit={2}
          />
          <StyledText
            text={snapshot.dueDateText}
            textStyle="footnote"
            color={palette.secondaryText}
          />
        </VStack>
        <Spacer minLength={12} />
        <ZStack>
          <ProgressRing percent={snapshot.percent} />
          <StyledText text={snapshot.percentText} textStyle="title2" weight="bold" design="serif" />
        </ZStack>
      </HStack>
    );
  }

  function renderLockScreenLayout(snapshot: ProgressSnapshot): ReactElement {
    return (
      <VStack alignment="leading" spacing={2}>
        <StyledText text={snapshot.ageText} textStyle="headline" weight="semibold" />
        <StyledText
          text={snapshot.countdownText}
          textStyle="footnote"
          weight="medium"
          lineLimit={2}
        />
        <ProgressBar percent={snapshot.percent} height={5} />
      </VStack>
    );
  }

  function IconTile({ icon }: Pick<MessageSnapshot, 'icon'>): ReactElement {
    return (
      <Image
        systemName={icon === 'moon' ? 'moon.fill' : 'calendar'}
        size={20}
        color={palette.primary}
        modifiers={[
          frame({ width: 44, height: 44 }),
          background(palette.primaryContainer, shapes.roundedRectangle({ cornerRadius: 14 })),
          padding({ bottom: 8 }),
        ]}
      />
    );
  }

  function renderMessageLayout({ icon, title, detail }: MessageSnapshot): ReactElement {
    return (
      <VStack spacing={2}>
        {!isLockScreen && <IconTile icon={icon} />}
        <StyledText text={title} textStyle="subheadline" weight="semibold" />
        {detail && <StyledText text={detail} textStyle="footnote" color={palette.secondaryText} />}
      </VStack>
    );
  }

  function renderContent(snapshot: WidgetSnapshot): ReactElement {
    if (snapshot.type === 'message') return renderMessageLayout(snapshot);
    if (isLockScreen) return renderLockScreenLayout(snapshot);
    if (environment.widgetFamily === 'systemMedium') return renderMediumLayout(snapshot);
    return renderSmallLayout(snapshot);
  }

  return (
    <ZStack
      modifiers={[
        padding({ all: isLockScreen ? 0 : 16 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        // iOS 16 and StandBy draw no container background.
        background(palette.background),
        containerBackground(isLockScreen ? 'clear' : themePalette.background, 'widget'),
        dynamicTypeSize({ max: 'xxLarge' }),
        privacySensitive(isLockScreen),
        accessibilityElement('ignore'),
        accessibilityLabel(props.snapshot.spokenLabel),
        widgetURL(props.url),
      ]}>
      {renderContent(props.snapshot)}
    </ZStack>
  );
}
