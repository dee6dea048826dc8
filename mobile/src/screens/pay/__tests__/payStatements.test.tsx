import { act, screen } from "@testing-library/react-native";

import type { Me } from "../../../api/types";
import type { PayStatement } from "../../../domain/payStatements";
import { pressButton, typeText } from "../../../test-utils/controls";
import { buildApiError } from "../../../test-utils/fakes/server";
import { setUpMondayClock } from "../../../test-utils/hires";
import {
  buildStatement,
  buildStatementPage,
  createPayAdapters,
  openPay,
  PAYMENT,
} from "../../../test-utils/payStatements";
import { buildFamily, buildHelper } from "../../../test-utils/users";

const LIST = "GET /hires/hire-1/statements";
const MARK_PAID = "PUT /hires/hire-1/statements/2026-12-01/payment";
const CORRECT = "PUT /hires/hire-1/statements/2026-12-01/paid-amount";
const ANSWER = "PUT /hires/hire-1/statements/2026-12-01/received-amount";
const PAID_STATEMENT = buildStatement({ status: "paid", payment: PAYMENT, isPayable: false });

setUpMondayClock();

async function openLatestStatement(me: Me, ...statements: PayStatement[]) {
  const adapters = createPayAdapters(statements);
  await openPay(adapters, me);
  await pressButton(/See the statement/);
  return adapters;
}

test("a hire without weekdays says that they come first", async () => {
  await openPay(createPayAdapters([]), buildHelper());

  expect(await screen.findByText(/Agree on the working weekdays first/)).toBeOnTheScreen();
});

test("the family marks the total paid today without typing", async () => {
  const { server } = await openLatestStatement(buildFamily(), buildStatement());
  await pressButton("Mark as paid");

  await pressButton("Save the payment");

  expect(server.getRequests(MARK_PAID)).toMatchObject([
    { body: { totalThb: 14_000, paidThb: 14_000, paidOn: "2027-01-11" } },
  ]);
});

test.each(["0", "-5", "15,5"])("a paid amount of %s is a field error", async (text) => {
  await openLatestStatement(buildFamily(), buildStatement());
  await pressButton("Mark as paid");
  await typeText("Amount paid", text);

  await pressButton("Save the payment");

  expect(await screen.findByText(/Enter whole baht/)).toBeOnTheScreen();
});

test("a total that changes under the open sheet is sent only after a refusal", async () => {
  const { server } = await openLatestStatement(buildFamily(), buildStatement());
  await pressButton("Mark as paid");
  server.setHandler(LIST, buildStatementPage([buildStatement({ totalThb: 14_500 })]));
  server.setHandler(MARK_PAID, () => Promise.reject(buildApiError(409, "statement_changed")));
  await act(async () => server.sendEvent("hire.updated", { hireId: "hire-1", status: "active" }));
  await screen.findByText("December 2026 · ฿14,500");

  await pressButton("Save the payment");
  await screen.findByText(/The statement has changed/);
  await pressButton("Save the payment");

  expect(server.getRequests(MARK_PAID)).toMatchObject([
    { body: { totalThb: 14_000 } },
    { body: { totalThb: 14_500 } },
  ]);
});

test("a later month leads the family to the one that it must pay first", async () => {
  const january = buildStatement({ month: "2027-01-01", status: "estimate", isPayable: false });

  await openLatestStatement(buildFamily(), january, buildStatement());

  expect(await screen.findByText("Mark December 2026 as paid first.")).toBeOnTheScreen();
});

test("the helper confirms a payment with one tap", async () => {
  const { server } = await openLatestStatement(buildHelper(), PAID_STATEMENT);

  await pressButton("Yes, received");

  expect(server.getRequests(ANSWER)).toMatchObject([{ body: { receivedThb: 14_000 } }]);
});

test("the helper reports that she got nothing without typing", async () => {
  const { server } = await openLatestStatement(buildHelper(), PAID_STATEMENT);
  await pressButton("Different amount");
  await pressButton("I got nothing");

  await pressButton("Save");

  expect(server.getRequests(ANSWER)).toMatchObject([{ body: { receivedThb: 0 } }]);
});

test("the family corrects its amount to the helper's", async () => {
  const payment = { ...PAYMENT, receivedThb: 13_000 };
  const disputed: PayStatement = { ...PAID_STATEMENT, status: "disputed", payment };
  const { server } = await openLatestStatement(buildFamily(), disputed);
  await pressButton("Correct the amount");
  await pressButton("Use ฿13,000");

  await pressButton("Save");

  expect(server.getRequests(CORRECT)).toMatchObject([{ body: { paidThb: 13_000 } }]);
});

test("a final statement says what the helper still owes", async () => {
  await openLatestStatement(buildHelper(), buildStatement({ isFinal: true, owedByHelperThb: 784 }));

  expect(await screen.findByText(/Mali still owes ฿784/)).toBeOnTheScreen();
});

test("the PDF has the statement in both parties' languages", async () => {
  const { sharePdf } = await openLatestStatement(buildHelper(), PAID_STATEMENT);

  await pressButton("Share or print");

  expect(sharePdf).toHaveBeenCalledWith(
    "waijai-pay-2026-12.pdf",
    expect.stringMatching(/December 2026.*ธันวาคม 2569/s),
  );
});
