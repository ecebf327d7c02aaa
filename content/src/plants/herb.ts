import basil from "../../plants/herb/basil.json";
import habakMint from "../../plants/herb/habak-mint.json";
import lavender from "../../plants/herb/lavender.json";
import rosemary from "../../plants/herb/rosemary.json";
import spearmint from "../../plants/herb/spearmint.json";

export const herbFiles = [basil, habakMint, lavender, rosemary, spearmint];
