import { Counter, Gauge, Histogram, Registry } from 'prom-client';

/** Creates the Prometheus metrics of one process. */
export function createMetrics(pool) {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: 'seinpan_http_request_duration_seconds',
      help: 'Time from the start of a request to the end of its response',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    jobDuration: new Histogram({
      name: 'seinpan_job_duration_seconds',
      help: 'Run time of a job attempt',
      labelNames: ['job', 'outcome'],
      buckets: [0.01, 0.1, 1, 10, 60, 600],
      registers,
    }),
    ledgerDifferences: new Counter({
      name: 'seinpan_ledger_differences_total',
      help: 'Differences that the nightly ledger reconciliation found',
      registers,
    }),
    poolConnections: new Gauge({
      name: 'seinpan_database_connections',
      help: 'Pool connections that are busy or idle, and callers that are waiting for one',
      labelNames: ['state'],
      registers,
      collect() {
        this.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
        this.set({ state: 'idle' }, pool.idleCount);
        this.set({ state: 'waiting' }, pool.waitingCount);
      },
    }),
  };
}
