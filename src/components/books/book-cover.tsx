import { COVER_SIZE, coverDesign } from '@glosa/core/cover';
import { coverLettering } from '@glosa/core/cover-lettering';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { Radius, Typefaces } from '@/constants/theme';
import { useOwnCover } from '@/hooks/use-own-cover';

const WIDTHS = { small: 52, medium: 88, large: 168 };
const FACES = { title: Typefaces.serifBold, author: Typefaces.serif };

export type CoveredBook = {
  id: string;
  title: string;
  author: string | null;
  source?: 'catalog' | 'import';
  coverUrl?: string | null;
};

/** Lies over the drawn cover, which shows until the picture is there, or if it never is. */
function OwnCover({ bookId, path }: { bookId: string; path: string }) {
  const uri = useOwnCover(bookId, path);
  if (uri === null) return null;
  // The shared disk cache would outlive the account.
  return (
    <Image
      alt=""
      source={{ uri }}
      recyclingKey={bookId}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}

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
      {book.source === 'import' && book.coverUrl ? (
        <OwnCover bookId={book.id} path={book.coverUrl} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: Radius.small, overflow: 'hidden', pointerEvents: 'none' },
});
