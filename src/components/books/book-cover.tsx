import { COVER_SIZE, coverDesign } from '@glosa/core/cover';
import { coverLettering } from '@glosa/core/cover-lettering';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { Radius, Typefaces } from '@/constants/theme';

const WIDTHS = { small: 52, medium: 88, large: 168 };
const FACES = { title: Typefaces.serifBold, author: Typefaces.serif };

export type CoveredBook = {
  id: string;
  title: string;
  author: string | null;
  source?: 'catalog' | 'import';
  coverUrl?: string | null;
};

type BookCoverProps = { book: CoveredBook; size?: keyof typeof WIDTHS };

export function BookCover({ book, size = 'small' }: BookCoverProps) {
  const { background, ink, layers } = coverDesign(book.id);
  const lines = coverLettering(book.title, size === 'large' ? book.author : null);
  const frame = {
    width: WIDTHS[size],
    height: (WIDTHS[size] * COVER_SIZE.height) / COVER_SIZE.width,
  };
  return (
    <View aria-hidden style={[styles.cover, frame, { backgroundColor: background }]}>
      <Svg {...frame} viewBox={`0 0 ${COVER_SIZE.width} ${COVER_SIZE.height}`}>
        {layers.map(({ path, fill }, index) => (
          <Path key={index} d={path} fill={fill} />
        ))}
        {lines.map((line, index) => (
          <Text
            key={index}
            x={COVER_SIZE.width / 2}
            y={line.y}
            fill={ink}
            fontFamily={FACES[line.role]}
            fontSize={line.size}
            textAnchor="middle">
            {line.text}
          </Text>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: Radius.small, overflow: 'hidden', pointerEvents: 'none' },
});
