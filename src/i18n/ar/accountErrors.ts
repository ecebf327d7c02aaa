import type { accountErrors as english } from "../en/accountErrors";
import type { ArabicResource } from "../types";

export const accountErrors: ArabicResource<typeof english> = {
  orderOutForDelivery:
    "لديك طلب خرج للتوصيل، والمندوب يحتاج إلى عنوانك. يمكنك حذف حسابك بعد استلام الطلب أو رفضه.",
};
