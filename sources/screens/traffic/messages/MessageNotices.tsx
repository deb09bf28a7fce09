import { memo } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Row } from '@/components/Flex';
import { NoticeStrip } from '@/components/NoticeStrip';
import { PageBar } from '@/components/PageScroll';
import { useConnection } from '@/hooks/useConnection';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLive } from '@/hooks/useLive';
import { words } from '@/text';
import { space } from '@/theme/metrics';
import { useUnreadCount } from './useUnreadCount';

const labels = words.traffic.messages;

export const MessageNotices = memo(function MessageNotices() {
    const { traffic } = useConnection();
    const unread = useUnreadCount();
    const isOnline = useIsOnline();
    const isBehind = useLive(traffic.isBehind) && isOnline;
    if (unread === 0 && !isBehind) return null;

    return (
        <PageBar>
            {isBehind && <NoticeStrip tone="warning" title={labels.behindTitle} body={labels.behindBody} />}
            {unread > 0 && (
                <Row justify="space-between" style={styles.unread}>
                    <AppText variant="section" ink="secondary">
                        {labels.unreadCount(unread)}
                    </AppText>
                    <CapsuleButton small look="plain" label={labels.markAllRead} onPress={traffic.markRead} />
                </Row>
            )}
        </PageBar>
    );
});

const styles = StyleSheet.create({
    unread: { paddingLeft: space.lg, marginVertical: -space.xs },
});
