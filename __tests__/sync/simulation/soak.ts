// npm run test:simulation [how many seeds] [first seed]
import {simulate, simulationServer} from './run';

const [count = 10_000, first = 1] = process.argv.slice(2).map(Number);
const SEEDS_PER_SERVER = 250;

async function soak() {
  const totals = {saved: 0, deleted: 0, failed: 0};
  for (let done = 0; done < count;) {
    const server = await simulationServer();
    for (
      const end = Math.min(count, done + SEEDS_PER_SERVER);
      done < end;
      done++
    ) {
      const seed = first + done;
      try {
        const {saved, deleted} = await simulate(server, seed);
        totals.saved += saved.size;
        totals.deleted += deleted.size;
      } catch (error) {
        totals.failed++;
        console.error(`Seed ${seed}:`, error.message);
      }
    }
    await server.close();
    console.log(
      `${done} seeds: ${totals.saved} values saved, ${totals.deleted} records deleted, ${totals.failed} seeds failed`,
    );
  }
  process.exitCode = totals.failed > 0 ? 1 : 0;
}

void soak();
