import { conformanceReport } from '../../dev/conformance/report';
import { SCRATCH_FOLDER, scratchFile } from '../support/scratchFile';

// A made-up antigen in the shape of CDC's files: two doses, or one from the age of 4.
const association = '<association><antigen>Pox</antigen></association>';
const allowed = '<allowableVaccine><cvx>01</cvx><beginAge/><endAge/></allowableVaccine>';
const SCHEDULE = `<scheduleSupportingData><cvxToAntigenMap>
  <cvxMap><cvx>01</cvx>${association}</cvxMap>
  <cvxMap><cvx>02</cvx>${association}</cvxMap>
</cvxToAntigenMap></scheduleSupportingData>`;
const ANTIGEN = `<antigenSupportingData><series>
  <seriesName>Pox series</seriesName><targetDisease>Pox</targetDisease><requiredGender/>
  <seriesDose>
    <age><absMinAge>12 months - 4 days</absMinAge><maxAge>5 years</maxAge></age>
    <interval/>${allowed}
  </seriesDose>
  <seriesDose>
    <interval><fromPrevious>Y</fromPrevious><absMinInt>12 weeks</absMinInt></interval>
    <allowableInterval><fromPrevious>Y</fromPrevious><absMinInt>4 weeks</absMinInt></allowableInterval>
    ${allowed}
    <conditionalSkip><context>Both</context><set>
      <condition><conditionType>Age</conditionType><beginAge>4 years</beginAge></condition>
    </set></conditionalSkip>
  </seriesDose>
</series></antigenSupportingData>`;

scratchFile('schedule.xml', SCHEDULE);
scratchFile('pox.xml', ANTIGEN);

function reportOn(doses: string[], status = 'Valid') {
  const header = 'case_id,vaccine_group,birth_date,sex,dose_index,date,cvx,mvx,status';
  const rows = doses.map((dose, index) => `c,Pox,2020-01-10,F,${index + 1},${dose},,${status}`);
  return conformanceReport(SCRATCH_FOLDER, scratchFile('doses.csv', [header, ...rows].join('\n')));
}

test.each([
  ['within the days of grace', 'valid', ['2021-01-06,01']],
  ['before the days of grace', 'flagged', ['2021-01-05,01']],
  ['on the eve of the maximum age', 'valid', ['2025-01-09,1']],
  ['at the maximum age', 'flagged', ['2025-01-10,01']],
  ['of a vaccine that is not allowed', 'flagged', ['2021-02-01,02']],
  ['at the allowable interval', 'valid', ['2021-02-01,01', '2021-03-01,01']],
  ['under the allowable interval', 'flagged', ['2021-02-01,01', '2021-02-28,01']],
  ['that repeats an invalid one', 'valid', ['2021-02-01,01', '2021-02-10,01', '2021-06-01,01']],
  ['that the series skips', 'flagged', ['2021-02-01,01', '2024-01-10,01']],
])('a dose %s is %s', (_which, verdict, doses) => {
  expect(reportOn(doses).verdicts.at(-1)).toBe(`c ${doses.length} ${verdict}`);
});

test('the totals count where CDC and the engine disagree', () => {
  expect(reportOn(['2021-02-01,01', '2021-02-02,01'], 'Not Valid')).toMatchObject({
    totals: ['Bad doses missed: 1 of 2', 'Good doses flagged: 0 of 0 (0.00%)'],
    disagreements: ['Missed: dose 1 of case c'],
  });
});
