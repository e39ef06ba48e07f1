import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { BottomInsetContext, TAB_BAR_HEIGHT, useBottomMargin } from './screen-insets';
import { useRefreshControl } from './use-refresh-control';

const CONTENT_GAP = 16;

interface BodyProps {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh in the "scroll" layout. */
  onRefresh?: () => Promise<unknown>;
  /** Classes for the container of `children`, such as "gap-4". */
  className?: string;
  children?: ReactNode;
}

interface ScreenProps extends ScreenHeaderProps, BodyProps {
  /** "scroll" pads and scrolls the content; "list" leaves both to a child such as PaginatedList. */
  layout?: 'scroll' | 'list';
}

interface InsetProps {
  bottomOffset: number;
  contentInset: number;
}

function Footer({ bottomOffset, children }: { bottomOffset: number; children: ReactNode }) {
  return (
    <View className="gap-1 bg-background px-5 pt-3" style={{ paddingBottom: bottomOffset }}>
      {children}
    </View>
  );
}

function ScrollBody({ footer, onRefresh, className, children, bottomOffset, contentInset }: BodyProps & InsetProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 2 * CONTENT_GAP}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: contentInset }}
      >
        <View className={clsx('grow px-5 pt-1', className)}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomOffset - CONTENT_GAP }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer bottomOffset={bottomOffset}>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

function ListBody({ footer, className, children, bottomOffset }: BodyProps & InsetProps) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? CONTENT_GAP - bottomOffset : 0}
      style={{ flex: 1 }}
    >
      <View className={clsx('flex-1', className)}>{children}</View>
      {footer ? <Footer bottomOffset={bottomOffset}>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

/** The frame of every screen: safe areas, header, content and footer. */
export function Screen({ layout = 'scroll', footer, onRefresh, className, children, ...headerProps }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomOffset = useBottomMargin() + (headerProps.isTab ? TAB_BAR_HEIGHT + 12 : 0);
  const contentInset = CONTENT_GAP + (footer ? 0 : bottomOffset);
  const Body = layout === 'scroll' ? ScrollBody : ListBody;

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <ScreenHeader {...headerProps} />
      <BottomInsetContext value={contentInset}>
        <Body
          footer={footer}
          onRefresh={onRefresh}
          className={className}
          bottomOffset={bottomOffset}
          contentInset={contentInset}
        >
          {children}
        </Body>
      </BottomInsetContext>
    </View>
  );
}
