import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/lib/i18n';
import { browserHtml } from '@/lib/reports/printers';
import { a4 } from '@/lib/reports/report';
import type { ReportViewerProps } from './ReportViewer';

const PIXELS_PER_POINT = 96 / 72;

/** A browser names the saved PDF after the page around the frame. */
function printFrame(frame: HTMLIFrameElement | null, name: string): void {
  const { title } = document;
  frame?.contentWindow?.addEventListener('afterprint', () => (document.title = title), { once: true });
  document.title = name;
  frame?.contentWindow?.print();
}

/** Shows the report in a frame that runs no script, and prints that same frame. */
export function ReportViewer({ report, backTo }: ReportViewerProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const html = useMemo(() => browserHtml(report), [report]);
  const [room, setRoom] = useState(0);
  const [zoomed, setZoomed] = useState(false);
  const [loaded, setLoaded] = useState(false);
  const scale = zoomed ? 1 : Math.min(1, room / (a4(report.landscape).width * PIXELS_PER_POINT));
  const size = `${100 / scale}%`;

  return (
    <Screen
      title={report.title}
      backTo={backTo}
      actions={
        <IconButton
          icon={zoomed ? 'contract' : 'expand'}
          label={t(zoomed ? 'reports.zoomOut' : 'reports.zoomIn')}
          onPress={() => setZoomed(!zoomed)}
        />
      }
      footer={
        <Button
          icon="print"
          label={t('reports.print')}
          disabled={!loaded}
          onPress={() => printFrame(frame.current, report.name)}
        />
      }
    >
      {/* A covered screen measures zero, and must keep its frame. */}
      <View
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width)}
        style={styles.room}
      >
        {room > 0 && (
          <iframe
            ref={frame}
            title={report.name}
            srcDoc={html}
            sandbox="allow-same-origin allow-modals"
            onLoad={() => setLoaded(true)}
            data-testid={loaded ? 'report-preview' : undefined}
            style={{ ...FRAME, width: size, height: size, transform: `scale(${scale})` }}
          />
        )}
      </View>
    </Screen>
  );
}

const FRAME = { position: 'absolute', top: 0, left: 0, border: 0, transformOrigin: '0 0' } as const;

const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden' },
});
