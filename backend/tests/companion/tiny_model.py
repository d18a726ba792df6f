"""A random-weight GGUF model that exercises llama-server's protocol, and says nothing useful."""

import gguf
import numpy as np

WIDTH = 64
FIRST_BYTE_TOKEN = 3


def write_tiny_model(path):
    tokens = ["<unk>", "<s>", "</s>", *(f"<0x{byte:02X}>" for byte in range(256)), "▁"]
    types = gguf.TokenType
    writer = gguf.GGUFWriter(path, "llama")
    writer.add_context_length(8192)
    writer.add_embedding_length(WIDTH)
    writer.add_block_count(1)
    writer.add_feed_forward_length(WIDTH)
    writer.add_head_count(2)
    writer.add_layer_norm_rms_eps(1e-5)
    writer.add_tokenizer_model("llama")
    writer.add_token_list(tokens)
    writer.add_token_scores([0.0] * len(tokens))
    writer.add_token_types([types.UNKNOWN, *[types.CONTROL] * 2, *[types.BYTE] * 256, types.NORMAL])
    generator = np.random.default_rng(0)

    def sample_weights(rows):
        return generator.normal(0, 0.02, (rows, WIDTH)).astype(np.float32)

    # A constant first dimension lets the output layer suppress non-ASCII bytes and favour '"'.
    embeddings, output = sample_weights(len(tokens)), sample_weights(len(tokens))
    embeddings[:, 0] = 1
    output[FIRST_BYTE_TOKEN + 0x7F :, 0] = -10
    output[FIRST_BYTE_TOKEN + ord('"'), 0] = 0.2
    writer.add_tensor("token_embd.weight", embeddings)
    writer.add_tensor("output.weight", output)
    for name in ("output_norm", "blk.0.attn_norm", "blk.0.ffn_norm"):
        writer.add_tensor(f"{name}.weight", np.ones(WIDTH, np.float32))
    for name in ("attn_q", "attn_k", "attn_v", "attn_output", "ffn_gate", "ffn_up", "ffn_down"):
        writer.add_tensor(f"blk.0.{name}.weight", sample_weights(WIDTH))
    writer.write_header_to_file()
    writer.write_kv_data_to_file()
    writer.write_tensors_to_file()
    writer.close()
