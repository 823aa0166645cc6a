import { WebUrl } from '@kayoeru/contract/input';
import { Command, InvalidArgumentError } from 'commander';
import { STATIONS_URL } from '../domains/download/rail';
import { SCHOOLS_URL } from '../domains/download/schools';
import { type Publishers, downloadData } from '../domains/download/service';

export const downloadCommand = new Command('download')
  .description('Build a data folder of real stations, lines and schools from their publishers.')
  .argument('<dir>', 'the folder to fill')
  .option('--stations-url <url>', 'where station.csv, line.csv and register.csv are', webUrl, STATIONS_URL)
  .option('--schools-url <url>', 'where the files P29-23_NN_GML.zip are', webUrl, SCHOOLS_URL)
  .action(async (folder: string, publishers: Publishers) => {
    console.log((await downloadData(folder, publishers)).join('\n'));
  });

function webUrl(text: string): string {
  if (!WebUrl.safeParse(text).success) throw new InvalidArgumentError('It must begin with https:// or http://.');
  return text;
}
