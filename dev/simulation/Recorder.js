function increment(counts, name, amount) {
  counts[name] = (counts[name] ?? 0) + amount;
}

/** Keeps the log of one scenario, and adds to the `{faults, work}` counts of the whole run. */
export class Recorder {
  logLines = [];

  constructor(counts) {
    this.counts = counts;
  }

  log(line) {
    this.logLines.push(line);
  }

  recordFault(name, detail = '') {
    increment(this.counts.faults, name, 1);
    this.log(`  ${name} ${detail}`);
  }

  countWork(name, amount = 1) {
    increment(this.counts.work, name, amount);
  }
}
