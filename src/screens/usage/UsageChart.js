import { useState } from 'react';
import {
  Amount,
  Card,
  Column,
  DetailRows,
  Divider,
  Row,
  SegmentedTabs,
  Text,
} from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { parseMyanmarDate } from '../../lib/contract';
import { BarChart, EmptyChart } from './BarChart';
import { METRICS, SPEND_METRIC, sumDays } from './metrics';

function SpendBreakdown({ days }) {
  const { t, formatMoney } = useFormat();
  const rows = [
    { label: t('usage.filters.packs'), value: formatMoney(sumDays(days, (day) => day.packsMMK)) },
    { label: t('usage.outsidePacks'), value: formatMoney(sumDays(days, (day) => day.chargedMMK)) },
  ];
  return (
    <>
      <Divider />
      <Text variant="label">{t('usage.fromMainBalance')}</Text>
      <DetailRows rows={rows} />
    </>
  );
}

/** `days` are the UsageDay rows, oldest first. */
export function UsageChart({ days }) {
  const { t, formatDay } = useFormat();
  const [metricName, setMetricName] = useState(METRICS[0].name);
  const [selectedIndex, setSelectedIndex] = useState(days.length - 1);
  const metric = METRICS.find(({ name }) => name === metricName);
  const isSpend = metric === SPEND_METRIC;
  const total = sumDays(days, metric.getValue);
  const average = total / days.length;
  const values = days.map(metric.getValue);
  const formatDayAt = (index) => formatDay(parseMyanmarDate(days.at(index).date));

  function formatAmount(amount) {
    const { value, unit } = metric.splitAmount(amount, t);
    return `${value}\u00a0${unit}`;
  }

  return (
    <>
      <SegmentedTabs
        options={METRICS.map(({ name, labelKey }) => ({ value: name, label: t(labelKey) }))}
        value={metricName}
        onChange={setMetricName}
      />
      <Card gap="sm">
        <Row justify="space-between" align="flex-start" canWrap>
          <Column>
            <Text variant="secondary">{t('usage.period', { count: days.length })}</Text>
            <Amount variant="title" {...metric.splitAmount(total, t)} />
          </Column>
          <Column>
            <Text variant="secondary">{t('usage.dailyAverage')}</Text>
            <Text variant="rowTitle">{formatAmount(Math.round(average))}</Text>
          </Column>
        </Row>
        {total === 0 ? (
          <EmptyChart message={t('usage.noUsage')} />
        ) : (
          <BarChart
            label={t('usage.chartLabel', { metric: t(metric.labelKey) })}
            values={values}
            average={average}
            tone={metric.tone}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
            describeBar={(index) => `${formatDayAt(index)} · ${formatAmount(values[index])}`}
          />
        )}
        <Row justify="space-between">
          <Text variant="secondary">{formatDayAt(0)}</Text>
          <Text variant="secondary">{formatDayAt(-1)}</Text>
        </Row>
        {isSpend && <SpendBreakdown days={days} />}
      </Card>
    </>
  );
}
