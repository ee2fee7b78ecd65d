import {openAccount} from '../scripts/support/account';
import {startProduct} from '../scripts/support/product';
import {demoEmail, seedDemo} from './seed';

async function runDemo() {
  const product = await startProduct();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, product.remove);
  }
  await seedDemo(await openAccount(product, demoEmail));
  console.log(`The demo is running at ${product.url}
Sign in as ${demoEmail}; the code appears here.
Its clients are made up and its palms are drawn. Ctrl+C stops it and erases the server's folder.`);
  product.onLine(console.log);
}

void runDemo();
