"""The body of the subscription route."""

from pydantic import Field

from tuckleaf.schemas.common import ApiModel, StorableText


class StoreReceipt(ApiModel):
    store: str = Field(max_length=32, examples=["appStore", "googlePlay"])
    receipt: StorableText = Field(
        min_length=1,
        max_length=16_384,
        description="The App Store's signed transaction, or Google Play's purchase token.",
    )
